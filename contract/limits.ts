const MB = 1024 * 1024;

/** The limits that the app and the relay both keep. */
export const LIMITS = {
  dailyRequests: 200,
  /** A document pauses with this many of the day's requests left. */
  reservedRequests: 20,
  /** Without new text or progress. */
  quietTimeoutMs: 60_000,
  /** From the end of the upload. */
  transcribeTimeoutMs: 600_000,

  imageSide: 1600,
  imageBytes: 5 * MB,
  questionChars: 1000,
  historyPairs: 6,

  chatMessages: 20,
  /** What a student may type in one chat message. */
  typedChars: 8000,
  /** An earlier answer or description that is sent back as context. */
  contextChars: 40_000,

  /** An iPhone holds an upload in memory twice. */
  audioBytes: 500 * MB,
  /** Three hours, and a minute for a recorder that stops late. */
  audioSeconds: 3 * 3600 + 60,
  summaryChars: 600_000,
  summaryChunkChars: 60_000,
  shortSummaryBullets: 5,

  documentBytes: 50 * MB,
  documentPages: 2000,

  /** The student's own material that goes with one chat question. */
  materialChars: 48_000,
  quizChars: 600_000,
  quizCards: 60,
} as const;
