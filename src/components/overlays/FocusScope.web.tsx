import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View, type ViewProps } from 'react-native';

/** Takes the keyboard focus, gives it back afterwards, and closes on Escape. */
export function FocusScope({
  open,
  onEscape,
  ...rest
}: ViewProps & { open: boolean; onEscape(): void }) {
  const scope = useRef<View>(null);
  const [opener] = useState(document.activeElement);
  const escape = useEffectEvent(onEscape);

  useEffect(() => {
    if (!open) {
      return undefined;
    }
    const element = scope.current;
    if (
      element instanceof HTMLElement &&
      !element.contains(document.activeElement)
    ) {
      element.focus({ preventScroll: true });
    }
    const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && escape();
    window.addEventListener('keyup', onKey, true);
    return () => {
      window.removeEventListener('keyup', onKey, true);
      // The opener stays inert until the next frame.
      requestAnimationFrame(() => {
        if (
          opener instanceof HTMLElement &&
          (document.activeElement === document.body ||
            document.activeElement?.closest('[inert]'))
        ) {
          opener.focus();
        }
      });
    };
  }, [open, opener]);

  return <View ref={scope} tabIndex={-1} {...rest} />;
}
