export function createEpochRepository(query) {
  return {
    async getEpoch() {
      const [{ epoch }] = await query('SELECT epoch FROM database_epoch');
      return epoch;
    },

    async setEpoch(epoch) {
      await query('UPDATE database_epoch SET epoch = $1', [epoch]);
    },
  };
}
