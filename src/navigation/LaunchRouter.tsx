import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';
import type { LaunchIntent } from '../core/launch';
import { readLinks } from '../core/link/decode';
import { useOpenReplay } from '../hooks/useOpenReplay';
import { useAppDispatch } from '../hooks/useStore';
import {
  initialIntent,
  onIntent,
  registerQuickActions,
} from '../services/launch';
import { prepareQuickAction } from '../store/ui/launchActions';
import { guideOfferAllowed, launched } from '../store/ui/slice';

/**
 * The one router for quick actions and links, cold and warm. It is mounted only
 * once storage is open and navigation is ready.
 */
export function LaunchRouter() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { openLink } = useOpenReplay();

  const route = useEffectEvent(async (intent: LaunchIntent) => {
    Keyboard.dismiss();
    dispatch(launched());
    if (intent.kind === 'action') {
      dispatch(prepareQuickAction(intent.action));
      const screen = intent.action === 'tape' ? 'Tape' : 'Calculator';
      navigation.dispatch(StackActions.popTo('Tabs', { screen }));
      return;
    }
    const {
      links: [link],
      problem,
    } = readLinks(intent.url);
    if (link) {
      await openLink(link);
    } else {
      navigation.navigate('LinkProblem', { message: problem ?? '' });
    }
  });

  useEffect(() => {
    registerQuickActions();
    initialIntent().then(async intent => {
      if (intent) {
        await route(intent);
      }
      if (intent?.kind !== 'action') {
        dispatch(guideOfferAllowed(true));
      }
    });
    return onIntent(intent => route(intent));
  }, [dispatch]);

  return null;
}
