package coach

import "time"

// Date is a calendar date in the user's zone, as YYYY-MM-DD, so dates compare as strings.
type Date string

// toTime returns the zero time for a malformed date, which request validation has already refused.
func (d Date) toTime() time.Time {
	parsed, _ := time.Parse(time.DateOnly, string(d))
	return parsed
}

func (d Date) addDays(dayCount int) Date {
	return Date(d.toTime().AddDate(0, 0, dayCount).Format(time.DateOnly))
}

// PlanContext is the CoachContext schema: what the phone computed. Any part can be absent.
type PlanContext struct {
	Today        Date          `json:"today,omitempty"`
	Goal         *goal         `json:"goal,omitempty"`
	ThisWeek     *week         `json:"thisWeek,omitempty"`
	NextWeek     *week         `json:"nextWeek,omitempty"`
	Sessions     []session     `json:"sessions,omitempty"`
	Exercises    []exercise    `json:"exercises,omitempty"`
	Adjustments  []adjustment  `json:"adjustments,omitempty"`
	Restrictions []restriction `json:"restrictions,omitempty"`
	Readiness    *readiness    `json:"readiness,omitempty"`
	Metrics      []metric      `json:"metrics,omitempty"`
	Nutrition    *nutrition    `json:"nutrition,omitempty"`
	Progress     *progress     `json:"progress,omitempty"`
}

type goal struct {
	Type              string   `json:"type"`
	Title             string   `json:"title"`
	TargetDate        Date     `json:"targetDate"`
	DaysRemaining     int      `json:"daysRemaining"`
	Week              int      `json:"week"`
	WeekCount         int      `json:"weekCount"`
	Phase             string   `json:"phase"`
	Phases            []phase  `json:"phases,omitempty"`
	Paces             []string `json:"paces,omitempty"`
	PredictedRaceTime string   `json:"predictedRaceTime,omitempty"`
}

type phase struct {
	Name      string `json:"name"`
	StartWeek int    `json:"startWeek"`
	EndWeek   int    `json:"endWeek"`
}

type week struct {
	StartDate             Date   `json:"startDate"`
	Phase                 string `json:"phase"`
	SessionCount          int    `json:"sessionCount"`
	CompletedSessionCount int    `json:"completedSessionCount"`
	SetCount              int    `json:"setCount"`
	RunMinutes            int    `json:"runMinutes"`
}

type session struct {
	Date      Date     `json:"date"`
	Title     string   `json:"title"`
	Status    string   `json:"status"`
	Minutes   int      `json:"minutes"`
	IsLongRun bool     `json:"isLongRun,omitempty"`
	Items     []string `json:"items,omitempty"`
}

type exercise struct {
	ID             string   `json:"id"`
	Name           string   `json:"name"`
	EnglishName    string   `json:"englishName"`
	Prescription   string   `json:"prescription,omitempty"`
	Load           *weight  `json:"load,omitempty"`
	IsLoadEstimate bool     `json:"isLoadEstimate,omitempty"`
	RestSeconds    int      `json:"restSeconds,omitempty"`
	Muscle         string   `json:"muscle,omitempty"`
	Cues           []string `json:"cues,omitempty"`
	Substitutes    []string `json:"substitutes,omitempty"`
}

type weight struct {
	Value float64 `json:"value"`
	Unit  string  `json:"unit"`
}

type adjustment struct {
	ID              string           `json:"id"`
	Rule            string           `json:"rule"`
	Title           string           `json:"title"`
	Explanation     string           `json:"explanation"`
	EvidenceTopic   string           `json:"evidenceTopic,omitempty"`
	StartDate       Date             `json:"startDate,omitempty"`
	EndDate         Date             `json:"endDate,omitempty"`
	Areas           []string         `json:"areas,omitempty"`
	TriggerSessions []triggerSession `json:"triggerSessions,omitempty"`
	SetCount        *setCountChange  `json:"setCount,omitempty"`
	Changes         []change         `json:"changes,omitempty"`
}

type triggerSession struct {
	Date   Date   `json:"date"`
	Title  string `json:"title"`
	Effort int    `json:"effort"`
}

type setCountChange struct {
	Before int `json:"before"`
	After  int `json:"after"`
}

type change struct {
	Label      string `json:"label"`
	Before     string `json:"before"`
	After      string `json:"after"`
	ExerciseID string `json:"exerciseId,omitempty"`
}

type restriction struct {
	Area            string `json:"area"`
	EndDate         Date   `json:"endDate"`
	NeedsEvaluation bool   `json:"needsEvaluation,omitempty"`
}

type readiness struct {
	Score   int      `json:"score"`
	Band    string   `json:"band"`
	Factors []string `json:"factors,omitempty"`
}

type metric struct {
	Metric      string `json:"metric"`
	Value       string `json:"value"`
	TargetRange string `json:"targetRange,omitempty"`
	Advice      string `json:"advice,omitempty"`
}

type macros struct {
	Kcal     int `json:"kcal"`
	ProteinG int `json:"proteinG"`
	CarbsG   int `json:"carbsG"`
	FatG     int `json:"fatG"`
}

type nutrition struct {
	Targets       macros       `json:"targets"`
	Remaining     macros       `json:"remaining"`
	DietType      string       `json:"dietType,omitempty"`
	Allergies     []string     `json:"allergies,omitempty"`
	Meals         []meal       `json:"meals,omitempty"`
	ShoppingItems []string     `json:"shoppingItems,omitempty"`
	PantryItems   []string     `json:"pantryItems,omitempty"`
	Restaurants   []restaurant `json:"restaurants,omitempty"`
}

type meal struct {
	Date        Date     `json:"date"`
	Slot        string   `json:"slot"`
	Name        string   `json:"name"`
	Kcal        int      `json:"kcal"`
	Ingredients []string `json:"ingredients,omitempty"`
}

type restaurant struct {
	Name        string   `json:"name"`
	EnglishName string   `json:"englishName"`
	Dishes      []string `json:"dishes"`
}

type progress struct {
	Level  int `json:"level"`
	XP     int `json:"xp"`
	Streak int `json:"streak"`
}
