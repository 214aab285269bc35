import type { Services } from '@/shared/services/types';

import { createMemoryApi } from '../api/memoryApi';
import {
  enterScores,
  kickOffSampleOnSale,
  listSamplesInPlay,
  publishSamples,
  settleSamples,
} from '../sample-data/sampleMatchdays';
import type { Notice } from './DevNotice';

const SCORE_INTERVAL_MS = 5000;

/** Connects the app to the in-memory API, with the sample data. A reload resets the API. */
export function createDemoServices(
  showNotice: (notice: Notice) => void,
): Pick<Services, 'fetch' | 'openSocket' | 'network'> {
  const api = createMemoryApi({
    sendSignInCode: (email, code) => showNotice({ title: `Sign-in code for ${email}`, text: code }),
  });

  async function advanceScores(): Promise<void> {
    for (const matchday of await listSamplesInPlay(api.admin)) {
      await enterScores(api.admin, matchday, Date.now());
    }
    await settleSamples(api.admin, Date.now());
  }

  async function loadSamples(): Promise<void> {
    await publishSamples(api.admin, Date.now());
    if (process.env.EXPO_PUBLIC_KICK_OFF === 'true')
      await kickOffSampleOnSale(api.admin, Date.now());
    await advanceScores();
  }

  const samplesLoaded = loadSamples();
  setInterval(advanceScores, SCORE_INTERVAL_MS);

  return {
    fetch: (request) => samplesLoaded.then(() => api.fetch(request)),
    openSocket(_url, handlers) {
      void samplesLoaded.then(handlers.onOpen);
      return { close: api.connectLiveSocket(handlers.onMessage) };
    },
    network: {
      subscribe(listener) {
        listener(true);
        return () => {};
      },
    },
  };
}
