import "tsx/cjs";
import { describeApp } from "../app.config";

/** The app's own configuration. The dev entry brings its own addresses, so none is required. */
export default describeApp("../assets");
