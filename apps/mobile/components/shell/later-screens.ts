// A browser fetches these as one file, after its first screen. With a file for each, Metro would put all that two
// of them share, Reanimated included, ahead of the first screen.
export { AccountScreen } from '../account/AccountScreen';
export { SettingsScreen } from '../account/SettingsScreen';
export { AlertsScreen } from '../alerts/AlertsScreen';
export { AnalysisScreen } from '../analysis/AnalysisScreen';
export { NewAnalysisScreen } from '../analysis/NewAnalysisScreen';
export { DebateScreen } from '../debate/DebateScreen';
export { DividendsScreen } from '../dividends/DividendsScreen';
export { EvidenceScreen } from '../evidence/EvidenceScreen';
export { GardenScreen } from '../garden/GardenScreen';
export { PointsScreen } from '../garden/PointsScreen';
export { HistoryScreen } from '../history/HistoryScreen';
export { InviteScreen } from '../invite/InviteScreen';
export { DisclaimerScreen } from '../legal/DisclaimerScreen';
export { LegalScreen } from '../legal/LegalScreen';
export { MarketScreen } from '../market/MarketScreen';
export { SearchScreen } from '../market/SearchScreen';
export { AddHoldingScreen } from '../portfolio/AddHoldingScreen';
export { EditHoldingScreen } from '../portfolio/EditHoldingScreen';
export { PortfolioScreen } from '../portfolio/PortfolioScreen';
export { PrechatScreen } from '../prechat/PrechatScreen';
export { StockDetailScreen } from '../stock-detail/StockDetailScreen';
export { PickerScreen } from '../stocks/PickerScreen';
