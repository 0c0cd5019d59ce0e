import type {
  EndpointName,
  EndpointResponse,
  Endpoints,
  User,
  ValidatedRequest,
} from '@worthrobe/contract';
import type { NetworkFile } from '../support/fake-native/phone-state';
import type { FakeState } from './fake-state';

interface FakeContext<Name extends EndpointName> {
  state: FakeState;
  user: Endpoints[Name]['access'] extends 'public' ? undefined : User;
  files: NetworkFile[];
}

type FakeResult<Name extends EndpointName> = Endpoints[Name]['response'] extends {
  mediaType: string;
}
  ? Buffer | string
  : EndpointResponse<Endpoints[Name]>;

export type FakeHandlers = {
  [Name in EndpointName]?: (
    request: ValidatedRequest<Endpoints[Name]>,
    context: FakeContext<Name>,
  ) => FakeResult<Name> | Promise<FakeResult<Name>>;
};
