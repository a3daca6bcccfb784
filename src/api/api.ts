import type { ApiRequest } from './baseQuery';
import { generatedApi } from './generated';
import { includeDependentTags } from './tags';

export interface Page<Item = unknown> {
  items: Item[];
  nextCursor?: string | null;
}

interface PagesArg {
  endpointName: string;
  arg: object;
}

/** The shape that the generator gives every endpoint definition. */
interface GeneratedDefinition {
  query: (arg: object) => ApiRequest;
  providesTags?: string[];
  invalidatesTags?: string[];
}

const definitions = new Map<string, GeneratedDefinition>();

for (const endpointName of Object.keys(generatedApi.endpoints)) {
  generatedApi.enhanceEndpoints({
    endpoints: {
      [endpointName]: (definition: GeneratedDefinition) => {
        definition.invalidatesTags &&= includeDependentTags(definition.invalidatesTags);
        definitions.set(endpointName, definition);
      },
    },
  });
}

function getDefinition(endpointName: string): GeneratedDefinition {
  const definition = definitions.get(endpointName);
  if (definition === undefined) {
    throw new Error(`endpointName must name a generated endpoint, got "${endpointName}"`);
  }
  return definition;
}

export const api = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    /** The generator has no infinite queries; this one pages any endpoint that takes a `cursor`. */
    listPages: build.infiniteQuery<Page, PagesArg, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      query: ({ queryArg: { endpointName, arg }, pageParam }) =>
        getDefinition(endpointName).query({ ...arg, cursor: pageParam }),
      providesTags: (_result, _error, { endpointName }) =>
        getDefinition(endpointName).providesTags ?? [],
    }),
  }),
});
