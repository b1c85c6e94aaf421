export function useForecastUpkeep(): void {}
