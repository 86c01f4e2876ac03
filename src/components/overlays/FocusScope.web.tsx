import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View, type ViewProps } from 'react-native';

/** Takes the keyboard focus, gives it back afterwards, and closes on Escape. */
export function FocusScope({
  onEscape,
  ...rest
}: ViewProps & { onEscape(): void }) {
  const scope = useRef<View>(null);
  const [opener] = useState(document.activeElement);
  const escape = useEffectEvent(onEscape);

  useEffect(() => {
    const element = scope.current;
    if (
      element instanceof HTMLElement &&
      !element.contains(document.activeElement)
    ) {
      element.focus();
    }
    const onKey = ({ key }: KeyboardEvent) => key === 'Escape' && escape();
    window.addEventListener('keyup', onKey, true);
    return () => {
      window.removeEventListener('keyup', onKey, true);
      // The opener stays inert until the next frame.
      requestAnimationFrame(() => {
        if (
          opener instanceof HTMLElement &&
          document.activeElement === document.body
        ) {
          opener.focus();
        }
      });
    };
  }, [opener]);

  return <View ref={scope} tabIndex={-1} {...rest} />;
}
