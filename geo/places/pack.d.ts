// Lets the type check pass before `npm run geo:build` has made the file.
declare module '*/pack/app/places.json' {
  const pack: unknown;
  export default pack;
}
