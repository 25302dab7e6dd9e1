/** Replaces @react-native-documents/picker, whose import needs its native module. */
module.exports = {
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
  isErrorWithCode: error => "code" in error
};
