import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { Database, Session } from '../database/database';
import { getUserMessage } from '../domain/userFacingError';
import type { Services } from '../services/services';

/** The extra argument of every thunk and endpoint. */
export interface StoreContext {
  database: Database;
  services: Services;
}

export interface ApiError {
  message: string;
  userMessage?: string;
}

const TAGS = [
  'Foods',
  'Profile',
  'Plan',
  'Log',
  'Notes',
  'Weights',
  'Shopping',
  'Results',
] as const;
type Tag = (typeof TAGS)[number];

/** Caches the database. Each feature injects its own endpoints. */
export const api = createApi({
  baseQuery: fakeBaseQuery<ApiError>(),
  tagTypes: TAGS,
  endpoints: () => ({}),
});

/** Adapts `operation` to RTK Query's `queryFn`, which returns errors in place of rejecting. */
export function createQueryFn<Result, Arg = void>(
  operation: (arg: Arg, context: StoreContext) => Promise<Result>,
) {
  return async (
    arg: Arg,
    { extra }: BaseQueryApi,
  ): Promise<{ data: Result } | { error: ApiError }> => {
    try {
      const result = await operation(arg, extra as StoreContext);
      // RTK Query rejects `data: undefined`, which is the result of a void operation.
      return { data: (result ?? null) as Result };
    } catch (error) {
      return { error: { message: String(error), userMessage: getUserMessage(error) } };
    }
  };
}

/** The definition of a query endpoint that runs `read` and is refetched when a tag is invalidated. */
export function defineRead<Result, Arg = void>(
  read: (session: Session, arg: Arg) => Promise<Result>,
  providesTags: Tag[],
) {
  const queryFn = createQueryFn<Result, NoInfer<Arg>>((arg, { database }) =>
    database.read((session) => read(session, arg)),
  );
  return { queryFn, providesTags };
}

/** The definition of a mutation endpoint that runs `write` in one transaction. */
export function defineWrite<Result, Arg = void>(
  write: (session: Session, arg: Arg, now: Date) => Promise<Result>,
  invalidatesTags: Tag[],
) {
  const queryFn = createQueryFn<Result, NoInfer<Arg>>((arg, { database, services }) =>
    database.write((session) => write(session, arg, services.clock.getNow())),
  );
  return { queryFn, invalidatesTags };
}
