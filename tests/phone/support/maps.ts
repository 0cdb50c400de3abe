export function createTestMaps() {
  return {};
}
