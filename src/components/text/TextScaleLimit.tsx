import { useMemo, type ReactNode } from 'react';
import { createTheme, ThemeContext, useTheme } from '../../theme/theme';

/** Stops large text where it would push keys off the screen. */
export function TextScaleLimit({
  max,
  children,
}: {
  max: number;
  children: ReactNode;
}) {
  const theme = useTheme();
  const textScale = Math.min(max, theme.textScale);
  const limited = useMemo(
    () =>
      textScale === theme.textScale
        ? theme
        : createTheme(theme.colors, { ...theme.viewport, textScale }),
    [theme, textScale],
  );
  return <ThemeContext value={limited}>{children}</ThemeContext>;
}
