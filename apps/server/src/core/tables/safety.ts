export interface SafetyTables {
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
}
