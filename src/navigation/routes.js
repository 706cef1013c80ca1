// Each screen loads when first opened, which keeps start-up short. A stage opens on its first entry.
const PinEntry = () => require('../screens/parent/PinEntryScreen').PinEntryScreen;

export const SCREENS_BY_STAGE = {
  welcome: {
    Welcome: () => require('../screens/setup/WelcomeScreen').WelcomeScreen,
    CreatePin: () => require('../screens/setup/CreatePinScreen').CreatePinScreen,
    PinEntry,
  },
  firstProfile: {
    CreateProfile: () => require('../screens/setup/CreateProfileScreen').CreateProfileScreen,
  },
  picker: {
    ProfilePicker: () => require('../screens/student/ProfilePickerScreen').ProfilePickerScreen,
    PinEntry,
  },
  student: {
    StudentTabs: () => require('./StudentTabs').StudentTabs,
    Round: () => require('../screens/student/RoundScreen').RoundScreen,
    Lesson: () => require('../screens/student/LessonScreen').LessonScreen,
    RoundSummary: () => require('../screens/student/RoundSummaryScreen').RoundSummaryScreen,
    GoalPicker: () => require('../screens/student/GoalPickerScreen').GoalPickerScreen,
    ProposeDeal: () => require('../screens/student/ProposeDealScreen').ProposeDealScreen,
  },
  parent: {
    ParentHome: () => require('../screens/parent/ParentHomeScreen').ParentHomeScreen,
    ProfileEditor: () => require('../screens/parent/ProfileEditorScreen').ProfileEditorScreen,
    Dashboard: () => require('../screens/parent/DashboardScreen').DashboardScreen,
    DealReview: () => require('../screens/parent/DealReviewScreen').DealReviewScreen,
    Backup: () => require('../screens/parent/BackupScreen').BackupScreen,
    ChangePin: () => require('../screens/parent/ChangePinScreen').ChangePinScreen,
  },
};

export const STUDENT_TABS = {
  Home: () => require('../screens/student/StudentHomeScreen').StudentHomeScreen,
  Skills: () => require('../screens/student/SkillsScreen').SkillsScreen,
  Badges: () => require('../screens/student/BadgesScreen').BadgesScreen,
  Deals: () => require('../screens/student/DealsScreen').DealsScreen,
};
