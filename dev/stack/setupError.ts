/** A missing prerequisite. Its message is one line that says what to do. */
export class SetupError extends Error {}

/** Runs a command's `main`, printing a `SetupError` without its stack trace. */
export function runMain(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  });
}
