export const LONGEST_RECORDING_SEC = 3 * 3600;
export const LAST_CALL_SEC = LONGEST_RECORDING_SEC - 5 * 60;

/** Clear speech at 65 MB for three hours. Some lower sample rates are reported to fail on iOS. */
export const RECORDING_FORMAT = { sampleRate: 44_100, numberOfChannels: 1, bitRate: 48_000 } as const;
/** With each frame's header. */
export const RECORDED_BYTES_PER_SEC = 6400;

/** Recording leaves this much free, so that it can still be saved. */
export const SPARE_BYTES = 20 * 1024 * 1024;
export const LEAST_ROOM_SEC = 5 * 60;

/** The quietest room is far louder than this: it is what a muted or borrowed microphone gives. */
export const SILENCE_DB = -100;
export const SILENCE_SEC = 8;

export const SKIP_SEC = 15;
export const PLAYBACK_RATES = [1, 1.25, 1.5, 2, 0.75] as const;
