declare module 'mapshaper' {
  const mapshaper: {
    applyCommands(commands: string, input: object): Promise<Record<string, string | Buffer>>;
  };
  export default mapshaper;
}
