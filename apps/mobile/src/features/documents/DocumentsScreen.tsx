export function DocumentsScreen(): null {
  return null;
}
