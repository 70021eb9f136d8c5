/** For a `queryFn`: resolves to `{data}` with each response in order, without those that are 404, or to the first `{error}`. */
export const fetchExistingResources = async (baseQuery, urls) => {
  const results = await Promise.all(urls.map(url => baseQuery({ url })));
  const existingResults = results.filter(({ error }) => error?.status !== 404);
  return (
    existingResults.find(({ error }) => error) ?? {
      data: existingResults.map(({ data }) => data),
    }
  );
};
