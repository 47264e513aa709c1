import type { Schemas } from '../../../src/services/api/apiClient';
import { HttpError, type Handlers } from './types';

type Fact = Schemas['Fact'];

export class FakeMemory {
  /** Newest first. */
  facts: Fact[] = [];

  addFact(overrides: Partial<Fact> & { text: string }): Fact {
    const fact: Fact = {
      id: `fact-${this.facts.length}`,
      origin: 'auto',
      messageId: null,
      createdAt: '2027-02-04T08:00:00Z',
      ...overrides,
    };
    this.facts = [fact, ...this.facts.filter(({ id }) => id !== fact.id)];
    return fact;
  }

  readonly handlers: Handlers = {
    'GET /memory': () => ({ items: this.facts }),
    'POST /memory': ({ body }) => this.addFact({ ...body, origin: 'manual' }),
    'PATCH /memory/{fact_id}': ({ params, body }) =>
      Object.assign(this.getFact(params.fact_id), body, { origin: 'manual' }),
    'DELETE /memory/{fact_id}': ({ params }) => {
      const deleted = this.getFact(params.fact_id);
      this.facts = this.facts.filter(fact => fact !== deleted);
    },
    'DELETE /memory': () => {
      this.facts = [];
    },
  };

  private getFact(id: string | undefined): Fact {
    const fact = this.facts.find(candidate => candidate.id === id);
    if (!fact) {
      throw new HttpError(404, 'not_found', 'We couldn’t find that.');
    }
    return fact;
  }
}
