// The part of Papa Parse that this package calls. @types/papaparse would add Node's globals to
// everything that the phone compiles.

interface ParseResult {
  data: string[][];
  errors: { code: string; row?: number }[];
}

interface Parser {
  abort(): void;
  pause(): void;
  resume(): void;
}

interface ParseConfig {
  delimiter: string;
  newline?: '\n';
  preview?: number;
  chunkSize?: number;
  chunk?: (result: ParseResult, parser: Parser) => void;
  complete?: () => void;
}

declare const Papa: {
  parse<Row extends string[]>(text: string, config: ParseConfig): ParseResult & { data: Row[] };
  unparse(rows: string[][]): string;
};
export default Papa;
