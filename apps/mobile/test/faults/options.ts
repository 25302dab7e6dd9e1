/** The command's options, from server/dev/fault_injection. */
export const { messageCount, crmWriteCount, seed, apiUrls } = JSON.parse(
  process.env.FAULT_OPTIONS
);
