packages:
  - apps/*
  - packages/*
  - infra/*
  - e2e
  - scripts

onlyBuiltDependencies:
  - esbuild
patchedDependencies:
  jpeg2000@1.1.1: patches/jpeg2000@1.1.1.patch
