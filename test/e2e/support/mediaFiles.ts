import path from "node:path";

const FOLDER = path.join(__dirname, "dist");

export const CAMERA_FILE = path.join(FOLDER, "worksheet.y4m");
export const MICROPHONE_FILE = path.join(FOLDER, "lecture.wav");
