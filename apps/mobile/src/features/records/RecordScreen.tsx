export function RecordScreen(): null {
  return null;
}
