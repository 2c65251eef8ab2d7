const CM_PER_METRE = 100;

export function bodyMassIndex(kg: number, heightCm: number): number {
  return kg / (heightCm / CM_PER_METRE) ** 2;
}
