import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { turnReaderPage } from '../../../test/stand-in/phone/appKeys';
import { READER_PAGE_COUNT } from '../../../test/stand-in/phone/content';
import { phone, usePhoneState } from '../standIn';
import appStyles from './App.module.css';
import styles from './ReaderApp.module.css';

const PAGES = [
  [
    'The lighthouse had one hundred and twelve steps, and Ines knew each of them by its sound. On the night the lamp failed she climbed them in the dark, one hand on the rail and the other around a tin of spare fuses.',
    'At the top there were nine switches in a row, all alike. Her grandfather had filed three small ridges into the one that mattered.',
    '“Eyes are for daytime,” he used to say. “A thumb works all night.”',
  ],
  [
    'She found it on the second try. The ridges were worn almost flat, but they were there, and the switch went over with a click that she felt in her wrist.',
    'Nothing happened. Far below, the sea went on dragging its stones up the beach and letting them go.',
    'Then she remembered the rest of the lesson. Once was for the lamp. For the generator you had to hold it, and count.',
  ],
  [
    'On five, something coughed in the cellar. On seven the floor began to hum, and the great lens gathered a spark no bigger than a seed and threw it twelve miles out.',
    'A ferry answered with its horn, two short notes and a long one.',
    'Ines sat down on the top step, opened the tin, and found that it had been full of biscuits all along.',
  ],
];

function turnPage(offset: number): void {
  phone.runOperation(({ state }) => turnReaderPage(state, offset));
}

export function ReaderApp() {
  const pageNumber = usePhoneState((state) => state.readerPage);
  return (
    <main aria-label="Reader" className={`${appStyles.window} ${styles.paper}`}>
      <h2 className={styles.bookTitle}>The Ninth Switch</h2>
      <div key={pageNumber} tabIndex={0} className={styles.page}>
        {PAGES[(pageNumber - 1) % PAGES.length]?.map((paragraph) => (
          <p key={paragraph}>{paragraph}</p>
        ))}
      </div>
      <div className={styles.footer}>
        <button aria-label="Previous page" onClick={() => turnPage(-1)}>
          <ChevronLeft />
        </button>
        <p>
          Page {pageNumber} of {READER_PAGE_COUNT}
        </p>
        <button aria-label="Next page" onClick={() => turnPage(1)}>
          <ChevronRight />
        </button>
      </div>
    </main>
  );
}
