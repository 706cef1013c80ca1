// One curly quote makes Hermes store a whole string at two bytes a letter, and most of the bank's
// text is in such strings. So the bundle holds them percent-encoded, and they decode on loading.
module.exports = function asciiModuleFor(json) {
  const ascii = JSON.stringify(JSON.parse(json)).replace(/%|[^ -~]+/g, encodeURIComponent);
  return `module.exports = JSON.parse(decodeURIComponent(JSON.stringify(${ascii})));`;
};
