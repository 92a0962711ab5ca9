const held = [];

export const downloads = {
  hold(bytes, { name, type }) {
    const uri = URL.createObjectURL(new Blob([bytes], { type }));
    held.push(uri);
    return { uri, name, type };
  },
  async handOver({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
  clear: () => held.splice(0).forEach((uri) => URL.revokeObjectURL(uri)),
};
