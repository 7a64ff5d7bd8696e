/** Deletes the entries of the Map `table` for which `isMatch(row, key)` is true. */
export function deleteRows(table, isMatch) {
  for (const [key, row] of table) {
    if (isMatch(row, key)) table.delete(key);
  }
}
