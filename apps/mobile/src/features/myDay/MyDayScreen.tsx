export function MyDayScreen(): null {
  return null;
}
