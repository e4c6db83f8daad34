import type {ScannerProps} from './Scanner';

/** The camera library runs only on phones, so in a browser the ID is typed. */
const Scanner = (_props: ScannerProps) => null;

export default Scanner;
