// Answers feed requests with fixtures in the providers' shapes, or throws.

import type { Clock } from '../../src/services/appDependencies';
import { FeedError } from '../../src/services/feeds/feedError';
import type {
  FeedRequest,
  FeedResponse,
  FeedTransport,
} from '../../src/services/feeds/feedTransport';
import type { SqlReader } from '../../src/services/storage/sqlDatabase';
import { ALL_FIXTURES } from '../fixtures/allFixtures';
import type { FixtureMap, Scenario } from '../fixtures/fixture';

export class FixtureTransport implements FeedTransport {
  /** By feed id. A feed without a fixture fails. */
  fixtures: FixtureMap = { ...ALL_FIXTURES };
  failingFeedIds: string[] = [];
  latencyMs = 0;
  readonly sentRequests: (FeedRequest & { feedId: string })[] = [];
  private readonly scenario: Scenario;
  private readonly clock: Clock;
  private readonly cityDatabase?: SqlReader;

  constructor(scenario: Scenario, clock: Clock, cityDatabase?: SqlReader) {
    this.scenario = scenario;
    this.clock = clock;
    this.cityDatabase = cityDatabase;
  }

  async send(feedId: string, request: FeedRequest): Promise<FeedResponse> {
    this.sentRequests.push({ feedId, ...request });
    if (this.latencyMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.latencyMs));
    }
    const fixture = this.fixtures[feedId];
    if (!fixture || this.failingFeedIds.includes(feedId)) {
      throw new FeedError('network', `${feedId} is set to fail`);
    }
    const { cityDatabase, clock, scenario } = this;
    const body = await fixture({
      scenario,
      now: clock.now(),
      request,
      cityDatabase,
    });
    return {
      status: 200,
      body: typeof body === 'string' ? body : JSON.stringify(body),
    };
  }
}
