pre-commit:
  commands:
    biome:
      run: npx biome check --error-on-warnings --no-errors-on-unmatched {staged_files}
