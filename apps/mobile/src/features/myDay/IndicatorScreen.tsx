export function IndicatorScreen(): null {
  return null;
}
