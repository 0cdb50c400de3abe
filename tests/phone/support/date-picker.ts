export function createTestDatePicker() {
  return {};
}
