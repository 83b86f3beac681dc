/** Runs `command` on the FILE argument. Prints its result as JSON, or its error with exit code 1. */
export async function runFileCommand(
  command: (filePath: string) => Promise<object>,
): Promise<void> {
  try {
    const filePath = process.argv[2];
    if (!filePath) throw new Error('Missing argument FILE');
    console.log(JSON.stringify(await command(filePath)));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
