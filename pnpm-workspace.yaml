packages:
  - apps/*
  - packages/*
  - infra/*
  - e2e
  - scripts

onlyBuiltDependencies:
  - esbuild
