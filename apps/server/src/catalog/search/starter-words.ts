const groups = (list: string) => list.split(/\s*[;\n]\s*/).map((group) => group.split(', '));

/** The English name, the Korean name, then nicknames. */
export const STARTER_BRANDS =
  groups(`Nike, 나이키; Adidas, 아디다스, 아디; New Balance, 뉴발란스, 뉴발, 뉴밸런스, NB
  Jordan, 조던, 에어 조던, Air Jordan, AJ; Asics, 아식스; Vans, 반스; Converse, 컨버스; Salomon, 살로몬; Puma, 푸마, 퓨마
  Hoka, 호카; Onitsuka Tiger, 오니츠카 타이거; Reebok, 리복; Mizuno, 미즈노; Fila, 휠라; Crocs, 크록스; Saucony, 써코니
  Mihara Yasuhiro, 미하라 야스히로; Autry, 오트리; Clarks, 클락스; Keen, 킨; Oakley, 오클리; Timberland, 팀버랜드
  Dr. Martens, 닥터마틴, 닥마; Birkenstock, 버켄스탁; Ugg, 어그; Under Armour, 언더아머; Golden Goose, 골든구스
  Supreme, 슈프림; Stussy, 스투시; Palace, 팔라스; BAPE, 베이프; Kith, 키스; Human Made, 휴먼 메이드; Carhartt, 칼하트
  Off-White, 오프화이트, 오프화; Fear of God, 피어 오브 갓, 피오갓; Essentials, 에센셜; Fragment, 프라그먼트; Sacai, 사카이
  Neighborhood, 네이버후드; Undercover, 언더커버; Comme des Garcons, 꼼데가르송, 꼼데, CDG; Ader Error, 아더에러
  The North Face, 노스페이스, North Face, 노페, TNF; Arc'teryx, 아크테릭스; Patagonia, 파타고니아; Moncler, 몽클레르, 몽클레어
  Stone Island, 스톤 아일랜드; Levi's, 리바이스; Uniqlo, 유니클로; Porter, 포터; Maison Margiela, 메종 마르지엘라
  Chanel, 샤넬; Hermes, 에르메스; Louis Vuitton, 루이비통, LV; Gucci, 구찌; Dior, 디올; Prada, 프라다; Celine, 셀린느
  Balenciaga, 발렌시아가, 발렌; Bottega Veneta, 보테가 베네타; Saint Laurent, 생로랑, 입생로랑, YSL; Burberry, 버버리
  Miu Miu, 미우미우; Loewe, 로에베; Fendi, 펜디; Goyard, 고야드; Thom Browne, 톰브라운; Rick Owens, 릭 오웬스
  Vivienne Westwood, 비비안 웨스트우드; Alexander McQueen, 알렉산더 맥퀸; Rolex, 롤렉스; Cartier, 까르띠에; Casio, 카시오
  Swatch, 스와치; Omega, 오메가; Lego, 레고; Bearbrick, 베어브릭; Pokemon, 포켓몬; Bandai, 반다이; Pop Mart, 팝마트
  Nintendo, 닌텐도; Sony, 소니; Xbox, 엑스박스, 엑박; Apple, 애플; Samsung, 삼성; Dyson, 다이슨; Starbucks, 스타벅스, 스벅
  Helinox, 헬리녹스; Snow Peak, 스노우피크; Coleman, 콜맨; Stanley, 스탠리`);

const MODELS =
  groups(`Dunk, 덩크; Air Force, 에어포스, AF; Air Max, 에어맥스; Air, 에어; Force, 포스; Max, 맥스; Zoom, 줌
  덩크 로우 레트로 블랙, Dunk Low Retro Black, 범고래, 판다 덩크, Panda Dunk
  에어포스 1 플랙스, 된장 포스; Cortez, 코르테즈; Blazer, 블레이저
  Vomero, 보메로; Pegasus, 페가수스; Kobe, 코비; Vapormax, 베이퍼맥스; Samba, 삼바; Gazelle, 가젤; Superstar, 슈퍼스타
  Campus, 캠퍼스; Forum, 포럼; Spezial, 스페지알; Stan Smith, 스탠 스미스; Yeezy, 이지; Boost, 부스트; Gel, 젤
  Ultraboost, 울트라부스트; Kayano, 카야노; Old Skool, 올드스쿨; Authentic, 어센틱; Slip-On, 슬립온; Chuck, 척; Mexico, 멕시코
  Travis Scott, 트래비스 스캇, 트스; Peaceminusone, 피스마이너스원, 피마원; Chicago, 시카고; Bred, 브레드; Panda, 판다; Retro, 레트로
  Low, 로우; Mid, 미드; High, 하이; Gore-Tex, 고어텍스, GTX; Premium, 프리미엄, PRM; Vintage, 빈티지; Classic, 클래식
  Made in, 메이드 인; Triple, 트리플; Pro, 프로; Golf, 골프; Suede, 스웨이드; Leather, 레더, 가죽; G-Shock, 지샥
  PlayStation, 플레이스테이션, 플스; PlayStation 5, 플레이스테이션 5, 플스5, PS5
  Switch, 스위치; Star Wars, 스타워즈; Technic, 테크닉; Harry Potter, 해리포터
  Gundam, 건담; Hoodie, 후드, 후디; T-Shirt, 티셔츠, Tee; Jacket, 자켓, 재킷; Pants, 팬츠, 바지; Cap, 캡, 모자; Bag, 백, 가방
  Wallet, 지갑, 월렛; Chair, 체어, 의자; Tent, 텐트; Table, 테이블; Sneakers, 스니커즈, 운동화; Slide, 슬라이드, 슬리퍼`);

const COLOURS =
  groups(`Black, 블랙, 검정, 검정색, 검은색; White, 화이트, 흰색, 하얀색; Grey, 그레이, Gray, 회색
  Red, 레드, 빨강, 빨간색; Blue, 블루, 파랑, 파란색; Green, 그린, 초록, 초록색; Yellow, 옐로우, 노랑, 노란색; Navy, 네이비, 남색
  Pink, 핑크, 분홍; Purple, 퍼플, 보라색; Orange, 오렌지, 주황; Brown, 브라운, 갈색; Beige, 베이지; Cream, 크림; Olive, 올리브
  Silver, 실버, 은색; Gold, 골드, 금색; Ivory, 아이보리; Khaki, 카키; Mocha, 모카; Sail, 세일; Dark, 다크; Light, 라이트`);

/** What a new store's aliases start as. Staff edit them from then on. */
export const STARTER_ALIASES = [...STARTER_BRANDS, ...MODELS, ...COLOURS];
