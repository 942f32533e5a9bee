/** The native module behind Android's date dialog. Unless told otherwise, the user dismisses it. */
export default {
  open: jest.fn(async (): Promise<object> => ({ action: 'dismissedAction' })),
  dismiss: jest.fn(async () => true),
};
