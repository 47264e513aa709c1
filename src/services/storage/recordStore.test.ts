import { FakeKeychain } from '../../../test/fakes/fakeKeychain';
import { createFakeOpenStorage } from '../../../test/fakes/fakeStorage';
import { defineCollection, defineValue } from './definitions';
import { LOAD_BATCH_SIZE } from './recordCollection';
import { RECORD_STORAGE_NAME, RecordStore } from './recordStore';

const storedCity = defineValue({ name: 'city', defaultValue: 'none' });
const storedCount = defineValue({ name: 'count', defaultValue: 0 });
const storedNotes = defineCollection<{ id: string; text: string }>({ name: 'notes' });

async function createDevice() {
  const services = { keychain: new FakeKeychain(), openStorage: createFakeOpenStorage() };
  const store = new RecordStore(services);
  await store.initialize();
  const restart = async () => {
    const restartedStore = new RecordStore(services);
    await restartedStore.open();
    return restartedStore;
  };
  return {
    ...services,
    services,
    store,
    restart,
    storage: services.openStorage(RECORD_STORAGE_NAME),
  };
}

const createNotes = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ id: `note-${index}`, text: `Text ${index}` }));

describe('values', () => {
  it('returns the default until a value is stored', async () => {
    const { store } = await createDevice();
    expect(store.getValue(storedCity)).toBe('none');
  });

  it('reads a value in a background task that has not opened the store', async () => {
    const { store, services } = await createDevice();
    await store.setValue(storedCity, 'ירושלים');
    expect(await new RecordStore(services).readValue(storedCity)).toBe('ירושלים');
  });

  it('applies concurrent updates in order', async () => {
    const { store } = await createDevice();
    await Promise.all([1, 2, 3].map(() => store.setValue(storedCount, count => count + 1)));
    expect(store.getValue(storedCount)).toBe(3);
  });

  it('keeps the previous value when a write fails', async () => {
    const { store, storage } = await createDevice();
    await store.setValue(storedCity, 'Paris');
    storage.isWritable = false;
    await expect(store.setValue(storedCity, 'Lyon')).rejects.toThrow('not writable');
    expect(store.getValue(storedCity)).toBe('Paris');
  });

  it('migrates a value of an earlier version', async () => {
    const { store, restart } = await createDevice();
    await store.setValue(storedCity, 'Paris');
    const secondVersion = defineValue({
      name: 'city',
      version: 2,
      defaultValue: { name: '' },
      migrate: name => ({ name: name as string }),
    });
    expect((await restart()).getValue(secondVersion)).toEqual({ name: 'Paris' });
  });

  it('refuses a value that Android could not read back', async () => {
    const { store } = await createDevice();
    await expect(store.setValue(storedCity, 'x'.repeat(1_000_000))).rejects.toThrow(RangeError);
  });
});

describe('collections', () => {
  test('loadNewest decrypts only the requested number of records', async () => {
    const { store, restart } = await createDevice();
    await store.getCollection(storedNotes).putMany(createNotes(3));

    const notes = await (await restart()).getCollection(storedNotes).loadNewest(2);

    expect(notes.map(note => note.id)).toEqual(['note-2', 'note-1']);
  });

  it('lists records newest first after a restart', async () => {
    const { store, restart } = await createDevice();
    await store.getCollection(storedNotes).putMany(createNotes(250));
    const notes = (await restart()).getCollection(storedNotes);
    await notes.put({ id: 'last', text: 'Last' });
    expect(await notes.getAll()).toEqual([
      { id: 'last', text: 'Last' },
      ...createNotes(250).reverse(),
    ]);
  });

  it('publishes the newest records before the rest are decrypted', async () => {
    const { store, restart } = await createDevice();
    await store.getCollection(storedNotes).putMany(createNotes(250));
    const notes = (await restart()).getCollection(storedNotes);
    const listener = jest.fn(notes.state.getValue);
    notes.state.subscribe(listener);
    await notes.getAll();
    expect(listener.mock.results[0]?.value).toMatchObject({
      isLoading: true,
      records: createNotes(250).reverse().slice(0, LOAD_BATCH_SIZE),
    });
  });

  it('decrypts in batches of the size that the collection declares', async () => {
    const { store, restart } = await createDevice();
    await store.getCollection(storedNotes).putMany(createNotes(3));
    const notes = (await restart()).getCollection({ ...storedNotes, loadBatchSize: 2 });
    const recordCounts = new Set<number>();
    notes.state.subscribe(() => recordCounts.add(notes.state.getValue().records.length));
    await notes.getAll();
    expect([...recordCounts]).toEqual([2, 3]);
  });

  it('keeps the position of a replaced record', async () => {
    const notes = (await createDevice()).store.getCollection(storedNotes);
    await notes.putMany(createNotes(2));
    await notes.put({ id: 'note-0', text: 'Edited' });
    expect((await notes.getAll()).map(note => note.text)).toEqual(['Text 1', 'Edited']);
  });

  it('does not recreate a removed record on update', async () => {
    const notes = (await createDevice()).store.getCollection(storedNotes);
    await notes.putMany(createNotes(1));
    await Promise.all([notes.remove('note-0'), notes.update('note-0', note => note)]);
    expect(await notes.getAll()).toEqual([]);
  });

  it('clears one collection and no other', async () => {
    const { store, restart } = await createDevice();
    const otherNotes = { ...storedNotes, name: 'notes2' };
    await store.getCollection(storedNotes).putMany(createNotes(2));
    await store.getCollection(otherNotes).putMany(createNotes(1));
    await store.getCollection(storedNotes).clear();
    expect(await (await restart()).exportAll()).toEqual({ notes2: createNotes(1) });
  });

  it('skips a corrupt record', async () => {
    const { store, storage, restart } = await createDevice();
    await store.getCollection(storedNotes).putMany(createNotes(2));
    storage.entries.set('collection/notes/0000000002/note-1', 'v1:00');
    expect(await (await restart()).getCollection(storedNotes).getAll()).toEqual(createNotes(1));
  });
});

describe('encryption', () => {
  it('opens entries that were written in format 1', async () => {
    const { keychain, storage, restart } = await createDevice();
    await keychain.setItem('dataKey', '01'.repeat(32));
    await storage.setMany({
      keyCheck:
        'v1:ef324b3fc6e034942e110d67205ddff633fe71cae3039d23822ee0929374fdd189f68f900bbb5620',
      'value/city':
        'v1:75eeea79729b2f17a9e764193228d2c8a5098087d69ced9b8268628f1b32058a4398927cdf0e568dd284b416a4334852dd9d4375c34a42f25e62935d8822a652eb2567bd',
      'collection/notes/0000000001/a':
        'v1:0d160e8c35abc45e3f69e297a1e301ce34ab76e430e14256fbb918c473f95f0811a57728c67ae6c658f3ca76514bc4a2fdf381f3c80fe31d03c62ab79c7eab638676659b359755a4b318550b6a97c74b010520e42c61185783',
    });
    expect(await (await restart()).exportAll()).toEqual({
      city: 'Paris',
      notes: [{ id: 'a', text: 'שלום' }],
    });
  });

  it('encrypts equal values differently', async () => {
    const { store, storage } = await createDevice();
    await store.setValue(storedCity, 'Paris');
    const firstCiphertext = storage.entries.get('value/city');
    await store.setValue(storedCity, 'Paris');
    expect(storage.entries.get('value/city')).not.toBe(firstCiphertext);
  });

  it('ignores a ciphertext that was copied from another key', async () => {
    const { store, storage, restart } = await createDevice();
    await store.setValue(storedCount, 7);
    storage.entries.set('value/city', storage.entries.get('value/count') ?? '');
    expect((await restart()).getValue(storedCity)).toBe('none');
  });

  it('reports a lost key when the keychain has none', async () => {
    const { services, keychain } = await createDevice();
    keychain.items.clear();
    expect(await new RecordStore(services).open()).toBe('keyLost');
  });

  it('reports a lost key when the keychain has a different one', async () => {
    const { services, keychain } = await createDevice();
    keychain.items.set('dataKey', '00'.repeat(32));
    expect(await new RecordStore(services).open()).toBe('keyLost');
  });
});

it('exports every value and collection without their definitions', async () => {
  const { store, restart } = await createDevice();
  await store.setValue(storedCity, 'Paris');
  await store.getCollection(storedNotes).putMany(createNotes(2));
  expect(await (await restart()).exportAll()).toEqual({ city: 'Paris', notes: createNotes(2) });
});

it('reports the progress of an export', async () => {
  const { store } = await createDevice();
  await store.getCollection(storedNotes).putMany(createNotes(20));
  const onProgress = jest.fn();
  await store.exportAll(onProgress);
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('erases the entries, the key and the memory copies', async () => {
  const { store, storage, keychain } = await createDevice();
  await store.setValue(storedCity, 'Paris');
  await store.getCollection(storedNotes).putMany(createNotes(2));
  await store.erase();
  expect([...storage.entries, ...keychain.items]).toEqual([]);
  expect(store.getValue(storedCity)).toBe('none');
  expect(store.getCollection(storedNotes).state.getValue().records).toEqual([]);
});
