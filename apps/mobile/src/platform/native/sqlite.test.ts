// The library's JavaScript runs unchanged. This replaces its C++ object, which keeps one
// connection per file name for the lifetime of the process.
const mockOpenFileNames = new Set();
const mockHybridSqlite = {
  init: jest.fn(),
  open: jest.fn(fileName => {
    if (mockOpenFileNames.has(fileName))
      throw new Error(
        `NitroSQLite.open(...): [NativeNitroSQLiteException][DatabaseCannotBeOpened] Database ${fileName} is already open.`
      );
    mockOpenFileNames.add(fileName);
  }),
  close: jest.fn(fileName => mockOpenFileNames.delete(fileName)),
  drop: jest.fn(fileName => mockOpenFileNames.delete(fileName)),
  execute: jest.fn(() => ({ results: [] }))
};

jest.mock("react-native-nitro-modules", () => ({
  NitroModules: { createHybridObject: () => mockHybridSqlite }
}));

function loadDriver() {
  jest.resetModules();
  return require("./sqlite").nativeSqlite;
}

beforeEach(() => {
  mockOpenFileNames.clear();
  jest.clearAllMocks();
});

it("returns the rows of a statement", () => {
  const database = loadDriver().openDatabase("cache.sqlite");
  mockHybridSqlite.execute.mockReturnValueOnce({ results: [{ id: "a" }] });

  expect(database.execute("SELECT ? AS id", ["a"])).toEqual([{ id: "a" }]);
});

it("keeps temporary tables in memory", () => {
  loadDriver().openDatabase("cache.sqlite");

  expect(mockHybridSqlite.execute).toHaveBeenCalledWith(
    "cache.sqlite",
    "PRAGMA temp_store = MEMORY",
    undefined
  );
});

it("reopens a database after a reload of the bundle", () => {
  loadDriver().openDatabase("cache.sqlite");

  expect(() => loadDriver().openDatabase("cache.sqlite")).not.toThrow();
});

it("rejects a second connection without closing the one in use", () => {
  const driver = loadDriver();
  driver.openDatabase("cache.sqlite");

  expect(() => driver.openDatabase("cache.sqlite")).toThrow("already open");
  expect(mockHybridSqlite.close).not.toHaveBeenCalled();
});

it("reopens a database after deleteFile", () => {
  const driver = loadDriver();
  driver.openDatabase("cache.sqlite").deleteFile();

  expect(() => driver.openDatabase("cache.sqlite")).not.toThrow();
});
