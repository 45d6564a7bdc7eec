/** For a statement that always returns one row, such as an insert or an aggregate. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}
