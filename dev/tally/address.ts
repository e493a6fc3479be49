/** Not Tally's own 9000, so that a real Tally can run beside the fake. */
export const FAKE_TALLY_PORT = 8092;
