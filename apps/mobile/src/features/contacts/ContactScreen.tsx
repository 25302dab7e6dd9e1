export function ContactScreen(): null {
  return null;
}
