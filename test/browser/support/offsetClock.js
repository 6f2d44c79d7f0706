/** Preloaded into the server process with --import. Its clock runs CLOCK_OFFSET_MS from real time. */
const getRealTime = Date.now;
const offsetMs = Number(process.env.CLOCK_OFFSET_MS);

Date.now = () => getRealTime() + offsetMs;
