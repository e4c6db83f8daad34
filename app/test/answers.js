import {api} from '../src/api/api';

const kindOf = name => (api.endpoints[name].useQuery ? 'Query' : 'Mutation');

/** The action by which RTK Query hands a slice the server's answer. */
export const answered = (endpointName, payload, originalArgs) => ({
  type: `${api.reducerPath}/execute${kindOf(endpointName)}/fulfilled`,
  payload,
  meta: {
    arg: {endpointName, originalArgs},
    requestId: 'request',
    requestStatus: 'fulfilled',
    fulfilledTimeStamp: Date.now(),
  },
});

export const stateAfter = (slice, ...actions) =>
  actions.reduce(slice.reducer, slice.getInitialState());
