export function SyncRow() {
  return null;
}
