/** Capitalises the first letter of a name that was typed in lower case, such as "eggs". */
export function formatName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}
