import { processInBatches } from '../common/processInBatches';
import type { InputService, JournalEntry } from '../input/InputService';
import type { AppData } from '../model/appData';
import type { KeyMap } from '../model/keyMap';
import { cacheKeyMapJson } from '../model/keyMapJson';
import type { StoredDataWriter } from '../storage/StoredDataWriter';
import { applyJournal } from './applyJournal';
import { updateData, type DataStore, type SyncFailure } from './dataStore';
import { EngineConfigSerializer } from './EngineConfigSerializer';
import { selectActionContext, type PhoneStore } from './phoneStore';

const CACHE_BATCH_SIZE = 20;

type Dependencies = {
  dataStore: DataStore;
  phoneStore: PhoneStore;
  writer: StoredDataWriter;
  input: InputService;
  /** Resolves once the screen has drawn the latest change. */
  waitForFrame(): Promise<void>;
};

function isFulfilled(promise: Promise<unknown>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}

/**
 * Keeps storage and the service in step with the data store. Passes run one at a time, and each
 * handles the newest data, so a burst of changes costs one write and one push.
 */
export class DataSynchronizer {
  private readonly launchData: AppData;
  private readonly serializer = new EngineConfigSerializer();
  private cacheWarmUp?: Promise<unknown>;
  private lastPass: Promise<unknown> = Promise.resolve();
  private queuedPass?: Promise<SyncFailure | undefined>;
  private pushedData?: AppData;
  /** The key maps as they were when the journal was last applied. */
  private baselineKeyMaps: KeyMap[];
  /** The newest journal entry that is applied but not yet acknowledged. */
  private appliedSequence?: number;

  constructor(private readonly dependencies: Dependencies) {
    this.launchData = dependencies.dataStore.getState().data;
    this.baselineKeyMaps = this.launchData.keyMaps;
  }

  /** Synchronizes now and after each change. Returns a function that unsubscribes. */
  subscribeToChanges(): () => void {
    const { dataStore, input } = this.dependencies;
    const unsubscribeFromStore = dataStore.subscribe((state, previousState) => {
      if (state.data !== previousState.data) void this.synchronizeData();
    });
    const subscription = input.addListener('journalChanged', () => void this.synchronizeData());
    void this.synchronizeData();
    return () => {
      unsubscribeFromStore();
      subscription.remove();
    };
  }

  /** Resolves after a pass that includes every change made so far. Never rejects. */
  synchronizeData(): Promise<SyncFailure | undefined> {
    if (!this.queuedPass) {
      this.queuedPass = this.lastPass.then(async () => {
        await this.dependencies.waitForFrame();
        this.queuedPass = undefined;
        const syncFailure = await this.runPass();
        this.dependencies.dataStore.setState({ syncFailure });
        return syncFailure;
      });
      this.lastPass = this.queuedPass;
    }
    return this.queuedPass;
  }

  /** Storage and the service fail independently: neither failure keeps the other out of date. */
  private async runPass(): Promise<SyncFailure | undefined> {
    const { dataStore, writer, input } = this.dependencies;
    const canUseService = !this.mustKeepServiceCopy();
    const isJournalApplied =
      !canUseService ||
      (await isFulfilled(input.readJournal().then((entries) => this.applyEntries(entries))));
    const { data } = dataStore.getState();
    const isStored = await isFulfilled(writer.writeData(data));
    const isPushed = !canUseService || (await isFulfilled(this.updateService(data, isStored)));

    if (!isStored) return { target: 'STORAGE' };
    return isJournalApplied && isPushed ? undefined : { target: 'SERVICE' };
  }

  /** After a failed read, the service keeps its own copy until the user saves something to run. */
  private mustKeepServiceCopy(): boolean {
    const { data, unreadableSections } = this.dependencies.dataStore.getState();
    if (this.pushedData || data.keyMaps !== this.launchData.keyMaps) return false;
    if (unreadableSections.includes('keyMaps')) return true;
    return unreadableSections.includes('layouts') && data.layouts === this.launchData.layouts;
  }

  private applyEntries(journal: JournalEntry[]): void {
    const { dataStore } = this.dependencies;
    const entries = journal.filter(({ sequence }) => sequence > (this.appliedSequence ?? -1));
    if (entries.length > 0) {
      updateData(dataStore, (data) => ({
        ...data,
        keyMaps: applyJournal(data.keyMaps, this.baselineKeyMaps, entries),
      }));
    }
    this.appliedSequence = journal.at(-1)?.sequence;
    this.baselineKeyMaps = dataStore.getState().data.keyMaps;
  }

  /** Journal entries are acknowledged only once both storage and the service's copy hold them. */
  private async updateService(data: AppData, isStored: boolean): Promise<void> {
    await this.pushData(data);
    if (!isStored || this.appliedSequence === undefined) return;

    await this.dependencies.input.acknowledgeJournal(this.appliedSequence);
    this.appliedSequence = undefined;
    // Until now the entries overrode the pushed switches, including one that the user changed.
    this.pushedData = undefined;
    await this.pushData(data);
  }

  /** Compiling 1,000 key maps at once would freeze the screen that has just opened. */
  private fillCaches(data: AppData): Promise<void> {
    const { phoneStore, waitForFrame } = this.dependencies;
    const context = selectActionContext(phoneStore.getState());
    const options = { batchSize: CACHE_BATCH_SIZE, waitForFrame };
    return processInBatches(data.keyMaps, options, (keyMaps) => {
      this.serializer.cacheKeyMaps({ ...data, keyMaps }, context);
      cacheKeyMapJson(keyMaps);
    });
  }

  private async pushData(data: AppData): Promise<void> {
    if (data === this.pushedData) return;
    // A key map that fails to compile fails again below, where the failure is reported.
    await (this.cacheWarmUp ??= isFulfilled(this.fillCaches(data)));
    const { phoneStore, input } = this.dependencies;
    const context = selectActionContext(phoneStore.getState());
    await input.setKeyMaps(this.serializer.serializeConfig(data, context));
    this.pushedData = data;
  }
}
