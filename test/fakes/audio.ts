export const fakeAudio = (_surroundings) => ({ prepare: async () => undefined });
