import { PageLoader } from "./pageLoader";

it("fetches a page that is requested at the moment the previous load ends", async () => {
  const sync = {
    fetchRecords: jest.fn(async () => ({ items: [], next_cursor: "next" }))
  };
  const loader = new PageLoader(sync, "message", { method: "get", url: "/" });
  loader.state.subscribe(({ isLoading, pageCount }) => {
    if (!isLoading && pageCount === 1) loader.showNextPage();
  });

  await loader.reloadPages();

  expect(
    sync.fetchRecords.mock.calls.map(([request]) => request.query.cursor)
  ).toEqual([null, "next"]);
});
