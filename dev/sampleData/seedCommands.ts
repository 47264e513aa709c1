/** Arguments of the `python -m shamash` commands that load sample data. Each is repeatable. */
export const SEED_COMMANDS: string[][] = [];
