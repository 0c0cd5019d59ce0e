// The part of Papa Parse that this package calls. @types/papaparse would add Node's globals to
// everything that the phone compiles.

export interface ParseResult<Row> {
  data: Row[];
  errors: { code: string; row?: number }[];
}

export interface Parser {
  abort(): void;
  pause(): void;
  resume(): void;
}

interface ParseConfig<Row> {
  delimiter: string;
  newline?: '\n';
  preview?: number;
  chunkSize?: number;
  chunk?: (result: ParseResult<Row>, parser: Parser) => void;
  complete?: () => void;
}

declare const Papa: {
  parse<Row>(text: string, config: ParseConfig<Row>): ParseResult<Row>;
  unparse(rows: string[][]): string;
};
export default Papa;
